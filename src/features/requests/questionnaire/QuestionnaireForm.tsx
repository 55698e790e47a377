import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal, type PackageOffer, type Prefill } from '@/api';
import { Button, FieldRow, ScrollBody, StickyBar, useApiForm, useDiscardGuard, useFormValue } from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import {
  type Answers,
  type AnswersBody,
  buildAnswers,
  buildAnswersBody,
  buildCourses,
  preselectOffer,
} from './answers';
import { ClientFields } from './ClientFields';
import { CourseField } from './CourseField';
import { FieldErrorNotice } from './FieldErrorNotice';
import { PackageField } from './PackageField';
import { PrefillNotices } from './PrefillNotices';
import { RunningTotal } from './RunningTotal';

export type QuestionnaireFormProps = {
  offers: PackageOffer[];
  prefill?: Prefill;
  /** Used when there is no `prefill`. */
  initialAnswers?: Partial<Prefill>;
  onDirtyChange?: (hasUnsavedChanges: boolean) => void;
  reloadOffers: () => Promise<PackageOffer[]>;
  onSubmit: (body: AnswersBody, savedBody: AnswersBody) => Promise<void>;
};

export function QuestionnaireForm({
  offers,
  prefill,
  initialAnswers,
  reloadOffers,
  onDirtyChange,
  onSubmit,
}: QuestionnaireFormProps) {
  const { t } = useTranslation();
  const isBooker = useAccount().role === 'booker';
  const prefilledAnswers = buildAnswers(prefill ?? initialAnswers ?? {}, useLocale().language);
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: prefill?.unavailablePackageName ? prefilledAnswers : preselectOffer(prefilledAnswers, offers),
    onSubmit: submitAnswers,
  });
  const courseCount = useFormValue(form, (values) => values.courses.length);
  useDiscardGuard(hasUnsavedChanges);
  useEffect(() => {
    onDirtyChange?.(hasUnsavedChanges);
  }, [hasUnsavedChanges, onDirtyChange]);

  function selectOffer(offer: PackageOffer, previousAnswers?: Answers): void {
    form.setFieldValue('packageId', offer.package.id);
    form.setFieldValue('pricePerHead', offer.package.pricePerHead);
    form.setFieldValue('courses', buildCourses(offer, previousAnswers?.courses ?? []));
  }

  async function submitAnswers(answers: Answers, savedAnswers: Answers): Promise<void> {
    try {
      await onSubmit(buildAnswersBody(answers), buildAnswersBody(savedAnswers));
    } catch (error) {
      // A booker cannot edit the price or the courses, so a refusal brings in the package's current ones.
      const currentOffers = isBooker && isRefusal(error) ? await reloadOffers() : [];
      const currentOffer = currentOffers.find((offer) => offer.package.id === answers.packageId);
      if (currentOffer) {
        selectOffer(currentOffer, answers);
      }
      throw error;
    }
  }

  return (
    <>
      <ScrollBody>
        {prefill && <PrefillNotices prefill={prefill} />}
        <form.AppField name="packageId">
          {() => <PackageField offers={offers} initialPackage={prefill?.package} onSelect={selectOffer} />}
        </form.AppField>
        <FieldRow>
          <form.AppField name="date">{(field) => <field.DateField label={t('common.date')} fill />}</form.AppField>
          <form.AppField name="serviceTime">
            {(field) => <field.TimeField label={t('common.serviceTime')} fill />}
          </form.AppField>
        </FieldRow>
        <FieldRow>
          <form.AppField name="headcount">
            {(field) => <field.IntegerField label={t('common.guests')} fill />}
          </form.AppField>
          {!isBooker && (
            <form.AppField name="pricePerHead">
              {(field) => <field.MoneyField label={t('requests.form.price')} fill />}
            </form.AppField>
          )}
        </FieldRow>
        {Array.from({ length: courseCount }, (_, index) => (
          <form.AppField key={index} name={`courses[${index}]`}>
            {() => <CourseField isBespoke={!isBooker} />}
          </form.AppField>
        ))}
        <form.AppField name="dietary">
          {(field) => <field.TextField label={t('requests.form.dietary')} multiline />}
        </form.AppField>
        <ClientFields form={form} isBooker={isBooker} />
      </ScrollBody>
      {/* These two values have no input of their own, so their errors appear above the submit button. */}
      <form.AppField name="courses">{() => <FieldErrorNotice />}</form.AppField>
      {isBooker && <form.AppField name="pricePerHead">{() => <FieldErrorNotice />}</form.AppField>}
      <StickyBar note={isBooker ? t('requests.form.sendNote') : undefined}>
        <RunningTotal form={form} />
        <Button label={t(isBooker ? 'requests.form.send' : 'common.save')} fill onPress={submit} />
      </StickyBar>
    </>
  );
}
