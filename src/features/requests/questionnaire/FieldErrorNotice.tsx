import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Notice, useField } from '@/components';
import { spacing } from '@/theme';

export function FieldErrorNotice() {
  const { error } = useField();
  return error ? (
    <View role="alert" style={{ paddingHorizontal: spacing.screenGutter, paddingVertical: spacing.sm }}>
      <Notice tone="danger" icon={CircleAlert} message={error} />
    </View>
  ) : null;
}
