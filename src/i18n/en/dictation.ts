export const dictation = {
  start: 'Dictate',
  stop: 'Stop dictation',
  listening: 'Listening…',
  failures: {
    permissionRefused:
      'Dictation needs permission to use the microphone and speech recognition.',
    languageNotOnDevice:
      'Your voice never leaves this phone, and English isn’t installed on it yet. On an iPhone, add it under General › Keyboard › Dictation. On Android, under System › Languages › On-device speech recognition.',
    unsupported:
      'This phone can’t recognize speech without sending it away, so dictation is off. You can still type or paste.',
    nothingHeard: 'Nothing was heard. Try again, closer to the microphone.',
    failed: 'Dictation stopped unexpectedly. Try again.',
  },
};
