import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, type RecipeDraft, useImportRecipeTextMutation, useImportRecipeUrlMutation } from '@/api';
import {
  Button,
  Column,
  EmptyState,
  Header,
  Screen,
  ScrollBody,
  SegmentedControl,
  StickyBar,
  useApiForm,
  useDescribeError,
  useDiscardGuard,
  useFormValue,
  useOverlays,
} from '@/components';
import { useAppNavigation } from '@/navigation';
import { size } from '@/theme';

import { PhotoSource } from './PhotoSource';

const SOURCES = ['url', 'photo', 'text'] as const;
const TEXT_BOX_MIN_HEIGHT = size.input * 6;

export function RecipeSourceStep({ onDraft }: { onDraft: (draft: RecipeDraft, photoUri?: string) => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const describeError = useDescribeError();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('url');
  const [importRecipeUrl] = useImportRecipeUrlMutation();
  const [importRecipeText] = useImportRecipeTextMutation();

  async function importPage(address: string): Promise<void> {
    const url = address === '' || address.includes('://') ? address : `https://${address}`;
    try {
      onDraft(await importRecipeUrl({ recipeUrlRequest: { url } }).unwrap());
    } catch (error) {
      if (!hasErrorCode(error, 'no_recipe')) {
        throw error;
      }
      showToast(describeError(error), { isError: true });
      navigation.replace('RecipeEditor', { sourceUrl: url });
    }
  }

  async function importText(text: string): Promise<void> {
    onDraft(await importRecipeText({ recipeTextRequest: { text } }).unwrap());
  }

  const { form, submit } = useApiForm({
    defaultValues: { url: '', text: '' },
    onSubmit: ({ url, text }) => (source === 'url' ? importPage(url.trim()) : importText(text)),
  });
  useDiscardGuard(useFormValue(form, ({ text }) => text !== ''));

  return (
    <Screen
      header={
        <Header title={t('imports.recipeTitle')}>
          <SegmentedControl
            options={SOURCES.map((value) => ({ value, label: t(`imports.sources.${value}`) }))}
            value={source}
            onChange={setSource}
          />
        </Header>
      }
      footer={
        source !== 'photo' && (
          <StickyBar note={t('imports.savedAfterReview')}>
            <Button fill label={t('common.continue')} onPress={submit} />
          </StickyBar>
        )
      }
    >
      <ScrollBody>
        {source === 'url' && (
          <Column gap="none">
            <EmptyState icon={Globe} title={t('imports.urlTitle')} message={t('imports.urlMessage')} />
            <form.AppField name="url">
              {(field) => (
                <field.TextField
                  label={t('imports.url')}
                  icon={Link}
                  inputMode="url"
                  enterKeyHint="go"
                  onSubmitEditing={submit}
                />
              )}
            </form.AppField>
          </Column>
        )}
        {source === 'photo' && <PhotoSource onDraft={onDraft} />}
        {source === 'text' && (
          <form.AppField name="text">
            {(field) => (
              <field.TextField
                label={t('imports.text')}
                help={t('imports.textHelp')}
                autoCorrect={false}
                multiline
                boxStyle={{ minHeight: TEXT_BOX_MIN_HEIGHT, alignItems: 'stretch' }}
              />
            )}
          </form.AppField>
        )}
        <Button label={t('imports.enterManually')} variant="plain" onPress={() => navigation.replace('RecipeEditor')} />
      </ScrollBody>
    </Screen>
  );
}
