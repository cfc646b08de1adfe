import type { InfoSection } from '@inkgrove/domain';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';

import { InfoPage } from '../components/InfoPage';

const SECTIONS: InfoSection[] = [
  {
    topic: 'books',
    title: 'Books',
    paragraphs: [
      'The catalog was compiled, and its genres labelled, by a language model, so it can hold mistakes. Covers are drawn by the app.',
      'Page counts come from goodbooks-10k by Zygmunt Zając (CC BY-SA 4.0). Titles and years were also checked against Open Library and Wikidata (CC0), Wikipedia (CC BY-SA 4.0) and the Post45 Data Collective (CC BY 4.0).',
    ],
  },
  {
    topic: 'venues',
    title: 'Venues',
    paragraphs: [
      'Venues, and the map’s rivers, parks and main roads, were compiled by a language model. Check that a venue is open before you go.',
      'Positions were checked against OpenStreetMap, Wikidata, Wikivoyage and the library and culture registers of the US (IMLS), France (Basilic), Italy (ICCU) and Canada (ODCAF).',
    ],
  },
  {
    topic: 'location',
    title: 'Map',
    paragraphs: [
      'Shorelines © OpenStreetMap contributors (ODbL 1.0), through the geo-maps project; see openstreetmap.org/copyright for the terms. World map by Natural Earth (public domain).',
      'Towns, districts and time zones from GeoNames (CC BY 4.0, geonames.org), shortened and rounded.',
    ],
  },
  {
    topic: 'type',
    title: 'Type and icons',
    paragraphs: ['Inter and Fraunces (SIL Open Font License). Icons by Lucide (ISC License).'],
  },
];

export function AboutScreen(): ReactElement {
  return (
    <InfoPage
      title="About"
      introduction="Book rooms without spoilers, a list that keeps your page, and readers to meet. Built with the open data credited below."
      sections={SECTIONS}
    >
      <View className="items-center gap-2 py-4">
        <Logo size={44} />
        <Text variant="caption" color="muted">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
    </InfoPage>
  );
}
