export const feedback = {
  category: 'What is it about?',
  categories: {
    problem: 'A problem',
    idea: 'An idea',
    recognition: 'Photo reading',
    other: 'Something else',
  },
  message: 'Your message',
  privacyNote: 'Only your message and the app’s version are sent. No records are attached.',
  send: 'Open in mail app',
  subject: 'Kinpulse {{version}} feedback: {{category}}',
  savedAsDraft: 'No mail app opened, so your message was saved as a draft.',
  drafts: 'Drafts',
  draft: 'Feedback draft',
  deleteDraft: 'Delete draft',
};
