export function buildNote(overrides = {}) {
  return {
    id: 'note-1',
    profileId: 'shared',
    text: 'Buy milk',
    colour: 'yellow',
    updatedAt: '2027-04-08T18:00:00.000Z',
    ...overrides,
  };
}
