/** Finds IANA time zones by city or country. Hermes has no list of its own, so tzdb supplies one. */
import { isValidTimezone } from '@call-link/core/links/quiet-hours.ts';
import { rawTimeZones } from '@vvo/tzdb';

/** This many rows fit between the field and the keyboard on a small phone. */
const MAX_SUGGESTION_COUNT = 3;

const ABBREVIATIONS_BY_COUNTRY_CODE: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK'],
  US: ['US', 'USA'],
};

interface City {
  /** "Berlin, Germany". */
  label: string;
  timezone: string;
  searchKeys: string[];
}

let cachedCities: City[] | undefined;

/** Drops case, accents, spaces and punctuation, so that "São Paulo" equals "sao_paulo". */
function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function createCities(): City[] {
  return rawTimeZones.flatMap(({ name: timezone, mainCities, countryName, countryCode }) => {
    const cityInZoneName = timezone.replace(/.*\//, '').replaceAll('_', ' ');
    const abbreviations = ABBREVIATIONS_BY_COUNTRY_CODE[countryCode] ?? [];
    return [...mainCities, cityInZoneName].filter(Boolean).map((cityName) => {
      const label = `${cityName}, ${countryName}`;
      const searchKeys = [cityName, countryName, label, ...abbreviations].map(toSearchKey);
      return { label, timezone, searchKeys };
    });
  });
}

/** The list is built on first use, because most owners never change the time zone. */
function getCities(): City[] {
  return (cachedCities ??= createCities());
}

/** Returns the zones that `text` names in full: by IANA name, city, country, or "city, country". */
export function findTimezones(text: string): string[] {
  const typedName = text.trim().replace(/\s+/g, '_');
  const lowerCaseName = typedName.toLowerCase();
  const listedZone = rawTimeZones.find(({ name }) => name.toLowerCase() === lowerCaseName);
  if (listedZone) return [listedZone.name];
  // tzdb lists one name for each set of rules. Others, such as Europe/Kiev, are valid too.
  // Intl also takes ambiguous abbreviations, and would read BST as Bangladesh, so they are not tried.
  if (typedName.includes('/') || ['utc', 'gmt'].includes(lowerCaseName)) {
    return isValidTimezone(typedName) ? [typedName] : [];
  }

  const searchKey = toSearchKey(text);
  const cities = getCities().filter(({ searchKeys }) => searchKeys.includes(searchKey));
  return [...new Set(cities.map(({ timezone }) => timezone))];
}

/** Returns cities whose name or country starts with `text`, one for each zone. */
export function suggestCities(text: string): City[] {
  const searchKey = toSearchKey(text);
  if (searchKey === '' || text.includes('/')) return [];

  const citiesByTimezone = new Map<string, City>();
  for (const city of getCities()) {
    const isMatch = city.searchKeys.some((key) => key.startsWith(searchKey));
    if (isMatch && !citiesByTimezone.has(city.timezone)) citiesByTimezone.set(city.timezone, city);
  }
  return [...citiesByTimezone.values()].slice(0, MAX_SUGGESTION_COUNT);
}
