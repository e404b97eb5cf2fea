import { getDestination } from '../leaveTime';

test.each([
  ['https://example.zoom.us/j/123?pwd=x', ''],
  ['meet.google.com/abc-defg-hij', ''],
  ['Zoom: https://zoom.us/j/123', ''],
  [' MICROSOFT Teams  Meeting', ''],
  ['Microsoft Teams Meeting; Town Hall', 'Town Hall'],
  ['Harbour Dental\n4 Quay St.', 'Harbour Dental, 4 Quay St.'],
  ['Zoom Leisure Centre (Gate 2)', 'Zoom Leisure Centre (Gate 2)'],
])('reads the location %j as the destination %j', (location, expectedDestination) => {
  expect(getDestination(location)).toBe(expectedDestination);
});
