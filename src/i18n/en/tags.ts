export const tags = {
  title: 'Tags',
  filter: 'Find a tag',
  actions: 'Actions for {{name}}',
  rename: 'Rename tag',
  name: 'Name',
  renamed: 'Tag renamed',
  merge: {
    action: 'Merge into another tag',
    choose: 'Merge “{{name}}” into…',
    title: 'Merge “{{name}}” into “{{kept}}”?',
    message_one:
      '{{count, number}} quote will be tagged “{{kept}}” instead, and “{{name}}” will be removed.',
    message_other:
      '{{count, number}} quotes will be tagged “{{kept}}” instead, and “{{name}}” will be removed.',
    confirm: 'Merge',
    done: 'Tags merged',
  },
  noMatch: {
    title: 'No tag matches “{{text}}”',
    message: 'Try fewer letters.',
  },
  empty: {
    title: 'No tags yet',
    message:
      'Tags bring together quotes from different books. Add them as you save or edit a quote.',
  },
};
