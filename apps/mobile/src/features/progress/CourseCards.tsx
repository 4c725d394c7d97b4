import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Media } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { percent } from '../../lib/german';
import type { CourseStanding } from './standing';

export function CourseCards({ standing: { cards, modules } }: { standing: CourseStanding }): ReactElement {
  const begun = modules.filter(({ share }) => share > 0);
  return (
    <>
      <Card>
        <Media
          picture="card-index-dividers"
          tone="blue"
          title={
            cards.seen === 0
              ? 'Noch keine Karten gelernt'
              : `${cards.mastered} von ${cards.seen} Karten sicher`
          }
          detail="Sicher ist eine Karte, die erst nach 8 Tagen oder später wiederkommt."
        >
          {cards.seen > 0 && (
            <ProgressBar fraction={cards.mastered / cards.seen} label="Sichere Karten" tone="blue" />
          )}
        </Media>
      </Card>
      <Card>
        {begun.length === 0 && (
          <Media
            picture="trophy"
            tone="amber"
            title="Noch kein Modul begonnen"
            detail="Jede Antwort bringt Sie ein Stück weiter."
          />
        )}
        {begun.map(({ title, share }) => (
          <Stack key={title} gap="xs">
            <Row spread>
              <Text variant="label">{title}</Text>
              <View>
                <Text variant="label" ink={share === 1 ? 'brand' : 'muted'}>
                  {percent(Math.floor(share * 100))}
                </Text>
              </View>
            </Row>
            <ProgressBar fraction={share} label={title} />
          </Stack>
        ))}
      </Card>
    </>
  );
}
