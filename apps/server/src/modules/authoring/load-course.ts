import { basename } from 'node:path';
import { audioDirOf, clipOf, recordingNameOf, type Clip, type Speech } from '../speech/clips';
import { planAudio } from '../speech/plan';
import { buildCourse } from './build-course';
import type { Course } from './course';
import { crossFaults } from './cross-checks';
import { CourseError, refuseFaults, type CourseFault } from './faults';
import { ContentDirectory } from './sources/content-directory';
import { readSources } from './sources/read-sources';
import { readSpeech } from './sources/read-speech';

export { CourseError };

export interface Draft {
  /** Complete only if there are no faults. */
  course: Course;
  clips: Clip[];
  speech: Speech;
  faults: CourseFault[];
}

/** The course, fit to import. Throws a `CourseError` with every fault of its files or else of its clips. */
export async function loadCourse(contentDir: string): Promise<Course> {
  const { course, clips, faults } = await readDraft(contentDir);
  refuseFaults(faults);
  refuseFaults(await clipFaults(contentDir, clips));
  return course;
}

/**
 * The course as it is written, whether or not its clips are rendered. With `only`, the other modules and
 * cases are read just to be compared with, and may be unfinished.
 */
export async function readDraft(contentDir: string, only?: readonly string[]): Promise<Draft> {
  const directory = new ContentDirectory(contentDir);
  const sources = await readSources(directory);
  const speech = await readSpeech(directory);
  const faults = [...directory.faults, ...crossFaults(sources)];
  if (!speech) throw new CourseError(faults);

  const clips: Clip[] = [];
  const course = buildCourse(sources, (utterance) => {
    const clip = clipOf(utterance, speech);
    clips.push(clip);
    return clip.key;
  });
  const draft = { course, clips, speech, faults };
  if (only)
    return narrowed(draft, only, [...(await directory.list('modules')), ...(await directory.list('exams'))]);
  return faults.length > 0 ? draft : { ...draft, faults: strayRecordings(draft) };
}

export async function clipFaults(contentDir: string, clips: readonly Clip[]): Promise<CourseFault[]> {
  const { missing, unused } = await planAudio(audioDirOf(contentDir), clips);
  const remedy = 'run "npm run content:audio"';
  return [
    ...missing.map(({ file, item, part }) => ({ file, item, cause: `the ${part} has no clip; ${remedy}` })),
    ...unused.map((name) => ({ file: `audio/${name}`, item: '', cause: `is not used; ${remedy}` })),
  ];
}

function strayRecordings({ clips, speech }: Draft): CourseFault[] {
  const names = new Set(clips.map(recordingNameOf));
  return [...speech.recordings]
    .filter(([name]) => !names.has(name))
    .map(([item, { path }]) => ({
      file: `recordings/${basename(path)}`,
      item,
      cause: 'names no spoken text',
    }));
}

function narrowed(draft: Draft, only: readonly string[], directoryIds: string[]): Draft {
  const isChosen = ({ id }: { id: string }): boolean => only.includes(id);
  const matters = ({ file }: { file: string }): boolean => {
    const id = /^(?:modules|exams)\/([^/]+)/.exec(file)?.[1];
    return id === undefined || isChosen({ id });
  };
  const unknown = only.filter((id) => !directoryIds.includes(id));
  return {
    ...draft,
    course: { modules: draft.course.modules.filter(isChosen), cases: draft.course.cases.filter(isChosen) },
    clips: draft.clips.filter(matters),
    faults: [
      ...unknown.map((item) => ({ file: '', item, cause: 'is neither a module nor a case' })),
      ...draft.faults.filter(matters),
    ],
  };
}
