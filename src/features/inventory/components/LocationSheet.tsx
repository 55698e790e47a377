import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '@/api';
import { Button, Column, IconButton, OptionRow, Row, Sheet } from '@/components';
import { joinDetails } from '@/i18n';

import { LocationFormSheet } from './LocationFormSheet';

type LocationSheetProps = {
  locations: Location[];
  selectedId: string;
  onSelect: (locationId: string) => void;
  onClose: () => void;
};

export function LocationSheet({ locations, selectedId, onSelect, onClose }: LocationSheetProps) {
  const { t } = useTranslation();
  const [formProps, setFormProps] = useState<{ location?: Location } | null>(null);
  return (
    <Sheet
      title={t('inventory.location.title')}
      onClose={onClose}
      footer={
        <Button label={t('inventory.location.add')} icon={Plus} variant="secondary" onPress={() => setFormProps({})} />
      }
    >
      <Column gap="none" role="radiogroup">
        {locations.map((location) => (
          <Row key={location.id}>
            <Column fill>
              <OptionRow
                title={location.name}
                subtitle={joinDetails(
                  location.address.split('\n')[0],
                  location.isDefault && t('inventory.location.default'),
                )}
                isChecked={location.id === selectedId}
                onPress={() => {
                  onClose();
                  onSelect(location.id);
                }}
              />
            </Column>
            <IconButton
              icon={Pencil}
              variant="neutral"
              label={t('inventory.location.edit', { name: location.name })}
              onPress={() => setFormProps({ location })}
            />
          </Row>
        ))}
      </Column>
      {formProps && <LocationFormSheet {...formProps} onClose={() => setFormProps(null)} />}
    </Sheet>
  );
}
