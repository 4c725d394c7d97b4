const PREFIX = 'shadowing:';

/** The round that repeats a conversation's good replies is saved apart from the conversation's own. */
export function shadowingIdOf(dialogueId: string): string {
  return PREFIX + dialogueId;
}

/** The activity of the course that a saved round belongs to. */
export function courseIdOf(activityId: string): string {
  return activityId.replace(PREFIX, '');
}
