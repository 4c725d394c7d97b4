export interface CourseFault {
  /** Relative to the content folder, with forward slashes. */
  file: string;
  /** The ids and the key that lead to the value, or a line number. Empty when the whole file is meant. */
  item: string;
  cause: string;
}

export class CourseError extends Error {
  constructor(readonly faults: readonly CourseFault[]) {
    const lines = faults.map(
      ({ file, item, cause }) => `  ${[file, item, cause].filter(Boolean).join(': ')}`,
    );
    super(
      [`The course has ${faults.length} ${faults.length === 1 ? 'fault' : 'faults'}:`, ...lines].join('\n'),
    );
    this.name = 'CourseError';
  }
}

export function refuseFaults(faults: readonly CourseFault[]): void {
  if (faults.length > 0) throw new CourseError(faults);
}
