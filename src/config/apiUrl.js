const API_URL_PATTERN = /^(https?):\/\/([^\s/?#@]+(?:\/[^\s?#]*)?)$/i;

/**
 * Validates the value of EXPO_PUBLIC_API_URL and returns it with a lowercase scheme and no
 * trailing slash. Only a development build accepts http.
 */
export function parseApiUrl(value, { isDevelopmentBuild }) {
  const allowedSchemes = isDevelopmentBuild ? ['http', 'https'] : ['https'];
  const [, scheme, hostAndPath] = value?.trim().match(API_URL_PATTERN) ?? [];

  if (!allowedSchemes.includes(scheme?.toLowerCase())) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an ${allowedSchemes.join(' or ')} URL without credentials, ` +
        `query or fragment, received ${JSON.stringify(value)}`,
    );
  }
  return `${scheme.toLowerCase()}://${hostAndPath.replace(/\/+$/, '')}`;
}
