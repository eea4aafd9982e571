import buildConfig from '../app.config';

function buildWithApiUrl(apiUrl: string) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return buildConfig({ config: { name: 'Stepwell', slug: 'stepwell' } });
}

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test.each(['', 'http://api.stepwell.test', 'api.stepwell.test'])(
  'a release build refuses the API address %j',
  (apiUrl) => {
    expect(() => buildWithApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('a release build accepts an HTTPS API address', () => {
  expect(buildWithApiUrl('https://api.stepwell.test').name).toBe('Stepwell');
});
