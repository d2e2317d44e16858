import { useState, type ReactNode } from 'react';

import licenseNotices from '../../../assets/generated/licenses.json';
import { ListCard } from '../../components/ui/Card';
import { ItemList } from '../../components/ui/ItemList';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { insertBreakPoints } from '../../utils/breakPoints';

type PackageNotice = (typeof licenseNotices.packages)[number];

const LICENSE_TEXTS: Record<string, string> = licenseNotices.texts;

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<PackageNotice | null>(null);
  return (
    <Screen
      header={<ScreenHeader title={t('licenses.title')} subtitle={t('licenses.description')} />}
    >
      <ItemList
        items={licenseNotices.packages}
        getKey={(notice) => notice.name}
        renderItem={(notice) => (
          <ListCard>
            <ListRow
              title={insertBreakPoints(notice.name)}
              subtitle={notice.license}
              onPress={() => setOpenNotice(notice)}
            />
          </ListCard>
        )}
      />
      {openNotice && (
        <Sheet title={insertBreakPoints(openNotice.name)} onClose={() => setOpenNotice(null)}>
          <Text variant="bodyStrong">{openNotice.copyright}</Text>
          <Text variant="small" color="textSubdued">
            {LICENSE_TEXTS[openNotice.license]}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
