import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferedPackage, PackageOffer } from '@/api';
import { FieldFrame, ListCard, ListRow, OptionRow, Row, StatusBadge, Text, useField } from '@/components';
import { PackageTile } from '@/features/library';
import { joinDetails, useLocale } from '@/i18n';
import { size } from '@/theme';

type PackageFieldProps = {
  offers: PackageOffer[];
  /** The package of the request being edited, which is not in `offers` once it is archived. */
  initialPackage?: OfferedPackage | null;
  onSelect: (offer: PackageOffer) => void;
};

/** Lists the packages until one is chosen, then shows only that one. */
export function PackageField({ offers, initialPackage, onSelect }: PackageFieldProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const { value: packageId, error } = useField<string>();
  const [isChanging, setIsChanging] = useState(false);
  const selectedPackage = [...offers.map((offer) => offer.package), initialPackage].find(
    (candidate) => candidate?.id === packageId,
  );

  function getRowProps({ name, pricePerHead, minGuests, icon, photo }: OfferedPackage) {
    return {
      title: name,
      subtitle: joinDetails(
        t('requests.form.perHead', { price: formatMoney(pricePerHead) }),
        minGuests > 1 && t('requests.form.minGuests', { count: minGuests }),
      ),
      leading: <PackageTile icon={icon} photo={photo} size={size.input} />,
    };
  }

  function selectOffer(offer: PackageOffer): void {
    setIsChanging(false);
    if (offer.package.id !== packageId) {
      onSelect(offer);
    }
  }

  return (
    <FieldFrame label={t('common.package')} error={error}>
      <ListCard>
        {selectedPackage && !isChanging && !error ? (
          <ListRow {...getRowProps(selectedPackage)} onPress={() => setIsChanging(true)}>
            <Text variant="label" color="textLink">
              {t('requests.form.changePackage')}
            </Text>
          </ListRow>
        ) : (
          offers.map((offer) => (
            <OptionRow
              key={offer.package.id}
              {...getRowProps(offer.package)}
              isChecked={offer.package.id === packageId}
              onPress={() => selectOffer(offer)}
            >
              {offer.package.description !== '' && (
                <Text variant="caption" color="textTertiary">
                  {offer.package.description}
                </Text>
              )}
              {!offer.package.published && (
                <Row>
                  <StatusBadge status="package.draft" />
                </Row>
              )}
            </OptionRow>
          ))
        )}
      </ListCard>
    </FieldFrame>
  );
}
