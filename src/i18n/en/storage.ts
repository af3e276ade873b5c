export const storage = {
  recovered:
    'One of your notebook’s files couldn’t be read. Everything was recovered from an earlier copy.',
  partlyRecovered:
    'Part of your notebook was damaged or missing. Everything readable was recovered, but some quotes or edits may be gone. Damaged files stay on this phone. If you have a backup, merge it to fill the gaps.',
  linksPaused:
    'Your shared pages stay as they were. They won’t update until you review each link, in case something you had hidden or deleted is back.',
  unreadable:
    'Your phone couldn’t read your notebook’s files. Nothing was changed. Try again, or restart the phone.',
  newerVersion:
    'This notebook was saved by a newer version of Frasario. Update the app to open it. Nothing was changed.',
  nothingRecovered:
    'Your notebook’s files are damaged, and nothing in them could be read. They stay on this phone. You can continue without them and import a backup.',
  salvage: {
    action: 'Open what can be read',
    title: 'Continue without those files?',
    message:
      'They stay on this phone, but what they hold will be missing from your notebook.',
  },
};
