import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, BannerText } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PanelPage } from '../../components/Panel';
import { PictureTile } from '../../components/Picture';
import { Row, Stack } from '../../components/Stack';
import { StateView } from '../../components/StateView';
import type { Activity } from '../course/catalog';
import { useCourse } from '../course/course-context';
import { useLearner } from '../learner/learner-context';
import { CodeForm } from './CodeForm';
import { StoreOffer } from './StoreOffer';

export function PaywallScreen(): ReactElement {
  const { goBack } = useNavigation();
  const { purchases } = useLearner();
  return (
    <PanelPage title="Stationsklar Premium" onClose={goBack}>
      {useCourse().hasPremium ? (
        <StateView
          pose="cheering"
          title="Premium ist aktiv!"
          text="Alle Module und Simulationen sind jetzt offen."
        >
          <Button label="Weiter" onPress={goBack} />
        </StateView>
      ) : (
        <>
          <Benefits />
          {purchases && <StoreOffer purchases={purchases} />}
          <CodeForm />
          {!purchases && (
            <Notice
              kind="info"
              text="Käufe sind in dieser Version nicht verfügbar. Fragen Sie Ihre Klinik oder Schule nach einem Code."
            />
          )}
        </>
      )}
    </PanelPage>
  );
}

function Benefits(): ReactElement {
  const { modules, exams, cases } = useCourse();
  const locked = modules.filter((module) => module.isPremium);
  const all = (type: Activity['type']): Activity[] =>
    locked.flatMap((module) => module.activities).filter((activity) => activity.type === type);
  const items = (type: Activity['type']): number => all(type).flatMap((activity) => activity.itemIds).length;
  const benefits = [
    {
      picture: 'graduation-cap',
      title: `${exams.length} Simulationen`,
      detail: `${cases.length} Fälle mit Teil 1 und Teil 2`,
    },
    {
      picture: 'hospital',
      title: `${locked.length} weitere Module`,
      detail: `mit ${all('conversation').length} Gesprächen`,
    },
    {
      picture: 'card-index-dividers',
      title: `${items('flashcards')} weitere Karteikarten`,
      detail: `und ${items('collocations')} feste Verbindungen`,
    },
  ];
  return (
    <Banner>
      {benefits.map(({ picture, title, detail }) => (
        <Row key={picture}>
          <PictureTile name={picture} tone="amber" size={42} />
          <Stack grow gap="none">
            <BannerText variant="strong">{title}</BannerText>
            <BannerText variant="small">{detail}</BannerText>
          </Stack>
        </Row>
      ))}
    </Banner>
  );
}
