import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { LinkCard } from '../../components/card';
import { Dialog } from '../../components/dialog';
import { ListScreen } from '../../components/list-screen';
import { Text } from '../../components/text';
import { useAppNavigation } from '../../navigation/routes';
import { getLicenseTerms } from './license-terms';
import { LICENSED_WORKS, type LicensedWork } from './licensed-works';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const [selectedWork, setSelectedWork] = useState<LicensedWork | null>(null);
  return (
    <>
      <ListScreen
        title={t('licenses.title')}
        subtitle={t('licenses.subtitle')}
        onBack={navigation.goBack}
        data={LICENSED_WORKS}
        keyExtractor={(work) => work.name}
        renderItem={({ item }) => (
          <View className="py-1">
            <LinkCard
              title={item.name}
              description={item.license}
              onPress={() => setSelectedWork(item)}
            />
          </View>
        )}
      />
      {selectedWork && <LicenseDialog work={selectedWork} onClose={() => setSelectedWork(null)} />}
    </>
  );
}

function LicenseDialog({ work, onClose }: { work: LicensedWork; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible
      title={work.name}
      message={work.copyright}
      onClose={onClose}
      footer={<Button label={t('close')} variant="secondary" onPress={onClose} />}
    >
      {getLicenseTerms(work.license).map((paragraph, index) => (
        <View key={index} tabIndex={0}>
          <Text variant="caption">{paragraph}</Text>
        </View>
      ))}
    </Dialog>
  );
}
