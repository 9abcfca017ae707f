import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowsCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { openLink } from '@/navigation/openExternal';
import { joinPhrases } from '@/translations/joinText';

const SECTIONS = [
  {
    section: 'transport',
    sources: [
      { name: 'dataGovHk', url: 'https://data.gov.hk' },
      { name: 'transportDepartment', url: 'https://www.td.gov.hk' },
      { name: 'mtr', url: 'https://www.mtr.com.hk' },
      { name: 'kmb', url: 'https://www.kmb.hk' },
      { name: 'citybus', url: 'https://www.citybus.com.hk' },
      { name: 'nlb', url: 'https://www.nlb.com.hk' },
    ],
  },
  {
    section: 'places',
    sources: [
      { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
      { name: 'landsDepartment', url: 'https://www.landsd.gov.hk' },
      { name: 'foodDepartment', url: 'https://www.fehd.gov.hk' },
      { name: 'geoNames', url: 'https://www.geonames.org' },
      { name: 'wikidata', url: 'https://www.wikidata.org' },
      { name: 'audiala', url: 'https://audiala.com' },
      { name: 'wikimediaCommons', url: 'https://commons.wikimedia.org' },
      { name: 'protomaps', url: 'https://protomaps.com' },
      { name: 'naturalEarth', url: 'https://www.naturalearthdata.com' },
    ],
  },
  {
    section: 'app',
    sources: [
      { name: 'mapLibre', url: 'https://maplibre.org' },
      { name: 'inter', url: 'https://rsms.me/inter' },
      { name: 'ionicons', url: 'https://ionic.io/ionicons' },
    ],
  },
] as const;

type Source = (typeof SECTIONS)[number]['sources'][number];

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.credits.title')}>
      <AppText style={styles.introduction}>{t('settings.credits.introduction')}</AppText>
      {SECTIONS.map(({ section, sources }) => (
        <Fragment key={section}>
          <SectionTitle>{t(`settings.credits.${section}`)}</SectionTitle>
          <RowsCard>
            {sources.map((source) => (
              <SourceRow key={source.name} source={source} />
            ))}
          </RowsCard>
        </Fragment>
      ))}
    </SettingsPage>
  );
}

function SourceRow({ source }: { source: Source }): ReactNode {
  const { t } = useTranslation();
  const name = t(`settings.credits.sources.${source.name}.name`);
  const use = t(`settings.credits.sources.${source.name}.use`);

  return (
    <ListRow
      role="link"
      title={name}
      subtitle={use}
      label={joinPhrases(name, use)}
      trailing={<Icon name="open-outline" size={17} />}
      onPress={() => openLink(source.url)}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 6, paddingTop: 16 },
});
