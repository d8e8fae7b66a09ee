/**
 * Statements that every call runs. Building and compiling a query costs the server about as much
 * CPU as executing it, so these are compiled once, with placeholders for their parameters.
 */
import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type Compilable,
  type RawBuilder,
} from 'kysely';
import type { Queries } from './database.ts';
import type { Tables } from './tables.ts';

/** Returns the expression that stands for the parameter `name`. */
export type GetPlaceholder<Parameters> = <Name extends keyof Parameters>(
  name: Name,
) => RawBuilder<Parameters[Name]>;

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

/** Has no connection. */
const queryBuilder = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (database) => new PostgresIntrospector(database),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

export function compileStatement<Parameters, Row>(
  buildQuery: (builder: Queries, param: GetPlaceholder<Parameters>) => Compilable<Row>,
): (queries: Queries, parameters: Parameters) => Promise<Row[]> {
  const query = buildQuery(queryBuilder, (name) => sql`${new Placeholder(name)}`).compile();

  return async (queries, parameters) => {
    const values = query.parameters.map((value) =>
      value instanceof Placeholder ? parameters[value.name as keyof Parameters] : value,
    );
    const { rows } = await queries.executeQuery<Row>({ ...query, parameters: values });
    return rows;
  };
}
