import type { Dialogue } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Media } from '../../components/ListRow';
import { NumberedList } from '../../components/NumberedList';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCourse } from '../course/course-context';

/** Everything that the learner knows before the dialogue starts: who, what, her tasks and the facts. */
export function CaseCard({ dialogue }: { dialogue: Dialogue }): ReactElement {
  const { speaker, scenario, tasks, facts } = dialogue;
  const patient = useCourse().exams.find((exam) => exam.id === dialogue.id)?.patient;
  return (
    <>
      <Card>
        {patient && (
          <Media
            picture={patient.picture}
            tone="amber"
            title={`${patient.name}, ${patient.age}`}
            detail={patient.place}
          />
        )}
        {speaker.picture !== patient?.picture && (
          <Media
            picture={speaker.picture}
            tone="brand"
            overline="Sie sprechen mit"
            title={speaker.name}
            detail={speaker.role}
          />
        )}
        <Text>{scenario}</Text>
      </Card>
      {tasks.length > 0 && (
        <Card>
          <Section minor title="Ihre Aufgaben">
            <NumberedList items={tasks.map((text) => ({ text }))} />
          </Section>
        </Card>
      )}
      {facts.length > 0 && (
        <Card>
          <Section minor title="Das wissen Sie">
            {facts.map(({ label, text }) => (
              <Stack key={label + text} gap="none">
                <Text variant="label" ink="violet">
                  {label}
                </Text>
                <Text>{text}</Text>
              </Stack>
            ))}
          </Section>
        </Card>
      )}
    </>
  );
}
