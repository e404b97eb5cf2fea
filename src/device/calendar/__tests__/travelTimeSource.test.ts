import { createTravelTimeSource } from '../travelTimeSource';

// The only known place is 5 km north of the origin.
jest.mock('expo-location', () => ({
  geocodeAsync: async (address) =>
    address === 'Harbour Dental' ? [{ latitude: 51.04497, longitude: 0 }] : [],
}));

const REQUEST = {
  origin: { lat: 51, lon: 0 },
  destination: 'Harbour Dental',
  mode: 'drive',
  arrivalTime: 1000,
};

test('takes the duration from MapKit where the module exists', async () => {
  const estimateTravelTime = jest.fn().mockResolvedValue(600);

  expect(await createTravelTimeSource({ estimateTravelTime }).estimateDuration(REQUEST)).toBe(600);
  expect(estimateTravelTime).toHaveBeenCalledWith(51, 0, 'Harbour Dental', 'drive', 1000);
});

test('approximates a 5 km drive as 13 minutes without the module', async () => {
  const source = createTravelTimeSource(null);

  expect([source.isApproximate, await source.estimateDuration(REQUEST)]).toEqual([true, 13 * 60]);
});

test('gives no duration for a place that the geocoder does not find', async () => {
  expect(
    await createTravelTimeSource(null).estimateDuration({ ...REQUEST, destination: 'Room 4' }),
  ).toBeNull();
});
