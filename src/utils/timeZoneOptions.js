// Hermes has no Intl.supportedValuesOf, so the zones come from a package.
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

const LEADING_COUNTRY_CODE = 'US';

/** Returns lowercase words without accents, so "sao paulo" matches "São Paulo" and "Sao_Paulo". */
function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/_/g, ' ')
    .toLowerCase();
}

function matchesSearch(zone, search) {
  const { alternativeName, abbreviation, countryName, mainCities, group } = zone;
  const zoneText = normalizeText(
    [alternativeName, abbreviation, countryName, ...mainCities, ...group].join(' '),
  );
  return normalizeText(search)
    .split(/[\s,]+/)
    .every((word) => zoneText.includes(word));
}

function createOption({ name, alternativeName, countryName, mainCities }) {
  return {
    value: name,
    label: `${alternativeName} (${name.split('/').at(-1).replace(/_/g, ' ')})`,
    description: [countryName, mainCities.join(', ')].filter(Boolean).join(' · '),
  };
}

/** Returns the SelectionSheet options that match search, with the United States first. */
export function listTimeZoneOptions(search = '') {
  const zones = rawTimeZones.filter((zone) => matchesSearch(zone, search));
  // rawTimeZones runs from west to east, which would start the list with the Aleutian Islands.
  const leadingZones = zones.filter((zone) => zone.countryCode === LEADING_COUNTRY_CODE).reverse();
  const otherZones = zones.filter((zone) => zone.countryCode !== LEADING_COUNTRY_CODE);
  return [...leadingZones, ...otherZones].map(createOption);
}

/** A name such as "America/Detroit" gives the option of the zone whose rules it shares. */
export function getTimeZoneOption(timeZoneName) {
  const matchingZone =
    rawTimeZones.find((zone) => zone.name === timeZoneName) ??
    rawTimeZones.find((zone) => zone.group.includes(timeZoneName));
  return matchingZone ? createOption(matchingZone) : { value: timeZoneName, label: timeZoneName };
}
