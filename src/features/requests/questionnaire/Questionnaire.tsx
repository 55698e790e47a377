import { skipToken } from '@reduxjs/toolkit/query';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import { type PackageOffer, type PrefillSourceRequest, useAllPagesQuery, usePreviewAnswersQuery } from '@/api';
import { EmptyState, QueryBoundary, ScrollBody } from '@/components';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';

import { QuestionnaireForm, type QuestionnaireFormProps } from './QuestionnaireForm';

type QuestionnaireProps = Pick<QuestionnaireFormProps, 'initialAnswers' | 'onDirtyChange' | 'onSubmit'> & {
  source?: PrefillSourceRequest;
};

function NoPackagesState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, business } = useAccount();
  const guidance =
    role === 'booker'
      ? { message: t('requests.form.noPackagesForBooker', { business: business.name }) }
      : { action: { label: t('requests.form.createPackage'), onPress: () => navigation.navigate('PackageEditor') } };
  return <EmptyState icon={Utensils} title={t('requests.form.noPackages')} {...guidance} />;
}

/** The order page's questions as the body of a `Screen`, prefilled from `source` if there is one. */
export function Questionnaire({ source, ...props }: QuestionnaireProps) {
  const offersQuery = useAllPagesQuery('listPackageOffers', {});
  const prefillQuery = usePreviewAnswersQuery(source ? { prefillSourceRequest: source } : skipToken);

  function renderForm(offers: PackageOffer[]) {
    const formProps = { ...props, offers, reloadOffers: offersQuery.refetchRows };
    if (offers.length === 0 && !source?.requestId) {
      return (
        <ScrollBody onRefresh={offersQuery.refetch}>
          <NoPackagesState />
        </ScrollBody>
      );
    }
    return source ? (
      <QueryBoundary query={prefillQuery} skeleton="form">
        {(prefill) => <QuestionnaireForm {...formProps} prefill={prefill} />}
      </QueryBoundary>
    ) : (
      <QuestionnaireForm {...formProps} />
    );
  }

  return (
    <QueryBoundary query={offersQuery} skeleton="form">
      {renderForm}
    </QueryBoundary>
  );
}
