// Hermes has no Intl.supportedValuesOf, so the zones come from a package.
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

const LEADING_ZONE_NAMES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

function findZone(name) {
  return rawTimeZones.find((zone) => zone.name === name);
}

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
export function listTimeZoneOptions(search) {
  const otherZones = rawTimeZones.filter((zone) => !LEADING_ZONE_NAMES.includes(zone.name));
  return [...LEADING_ZONE_NAMES.map(findZone), ...otherZones]
    .filter((zone) => !search || matchesSearch(zone, search))
    .map(createOption);
}

/** A name such as "America/Detroit" gives the option of the zone whose rules it shares. */
export function getTimeZoneOption(timeZoneName) {
  const matchingZone =
    findZone(timeZoneName) ?? rawTimeZones.find((zone) => zone.group.includes(timeZoneName));
  return matchingZone ? createOption(matchingZone) : { value: timeZoneName, label: timeZoneName };
}
