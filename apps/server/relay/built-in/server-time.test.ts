import { describe, expect, it, vi } from 'vitest';
import { createServerTimeReader } from './server-time.ts';

describe('createServerTimeReader', () => {
  it('never answers with a reading that may predate the request', () => {
    const reader = createServerTimeReader(vi.fn());
    const onFirstTime = vi.fn();
    const onSecondTime = vi.fn();

    reader.requestServerTime(onFirstTime);
    reader.requestServerTime(onSecondTime);
    reader.receiveServerTime(1000);
    reader.receiveServerTime(2000);

    expect(onFirstTime).toHaveBeenCalledExactlyOnceWith(1000);
    expect(onSecondTime).toHaveBeenCalledExactlyOnceWith(2000);
  });

  it('sends one query for all the requests that waited', () => {
    const sendQuery = vi.fn();
    const reader = createServerTimeReader(sendQuery);

    for (let index = 0; index < 100; index += 1) reader.requestServerTime(vi.fn());
    reader.receiveServerTime(1000);
    reader.receiveServerTime(2000);

    expect(sendQuery).toHaveBeenCalledTimes(2);
  });
});
