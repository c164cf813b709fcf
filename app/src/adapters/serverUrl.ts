/** A phone build is told its server when it is bundled. */
export function readServerUrl(): string {
  const url = String(process.env.EXPO_PUBLIC_SERVER_URL);
  if (!/^(https:\/\/[^/]+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)\/?$/.test(url)) {
    throw new Error(
      'EXPO_PUBLIC_SERVER_URL must be an https address, such as https://rides.example.com',
    );
  }
  return url.replace(/\/$/, '');
}
