import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SearchField } from '../../components/SearchField';
import { searchBanks } from '../../domain/banks';

interface BankPickerSheetProps {
  isVisible: boolean;
  selectedBin: string;
  onSelect: (bin: string) => void;
  onClose: () => void;
}

export function BankPickerSheet({
  isVisible,
  selectedBin,
  onSelect,
  onClose,
}: BankPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const banks = searchBanks(query);
  return (
    <BottomSheet
      isVisible={isVisible}
      isFullHeight
      title={t('settings.bank.chooseBank')}
      header={
        <SearchField label={t('settings.bank.searchBanks')} value={query} onChangeText={setQuery} />
      }
      onClose={onClose}
      onHidden={() => setQuery('')}
    >
      {banks.length === 0 ? (
        <Text className="py-8 text-center text-base text-muted">
          {t('settings.bank.noBankFound')}
        </Text>
      ) : (
        <RowGroup>
          {banks.map((bank) => (
            <ListRow
              key={bank.bin}
              title={bank.shortName}
              subtitle={bank.name}
              trailing={
                bank.bin === selectedBin ? <Icon name="checkmark-circle" color="accent" /> : null
              }
              onPress={() => {
                onSelect(bank.bin);
                onClose();
              }}
            />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
