import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { type GuestListReview, type GuestTextRequest, useParseGuestFileMutation } from '@/api';
import { type ApiForm, Button, Card, Column, IconTile, Row, ScrollBody, Text, usePickSpreadsheet } from '@/components';

type ImportSourceFormProps = {
  eventId: string;
  form: ApiForm<GuestTextRequest>;
  onFileParsed: (review: GuestListReview) => void;
};

export function ImportSourceForm({ eventId, form, onFileParsed }: ImportSourceFormProps) {
  const { t } = useTranslation();
  const pickSpreadsheet = usePickSpreadsheet();
  const [parseGuestFile] = useParseGuestFileMutation();

  async function chooseFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (file) {
      onFileParsed(await parseGuestFile({ id: eventId, guestFileRequest: { file } }).unwrap());
    }
  }

  return (
    <ScrollBody>
      <Card>
        <Row>
          <IconTile icon={FileSpreadsheet} />
          <Column gap="xxs" fill>
            <Text variant="title">{t('guests.import.fileTitle')}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('guests.import.fileHelp')}
            </Text>
          </Column>
        </Row>
        <Button variant="secondary" icon={FileUp} label={t('guests.import.chooseFile')} onPress={chooseFile} />
      </Card>
      <Card>
        <form.AppField name="text">
          {(field) => (
            <field.TextField
              label={t('guests.import.paste')}
              help={t('guests.import.pasteHelp')}
              autoCorrect={false}
              multiline
              numberOfLines={8}
            />
          )}
        </form.AppField>
      </Card>
    </ScrollBody>
  );
}
