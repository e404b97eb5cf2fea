export const NO_ACCESS_STATE = {
  icon: 'image-multiple',
  title: 'Show your photos here',
  message: 'Turn an album into a photo frame. Your photos never leave this device.',
} as const;

export const READ_FAILURE_STATE = {
  icon: 'alert-circle-outline',
  title: 'Can’t read your photos',
  message: 'Photos that are kept in the cloud need a connection.',
} as const;
