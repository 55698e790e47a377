import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useIsLargeText } from '../primitives/fontScale';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

/** A header's labelled action. It shows only its icon where the label would not fit beside the title. */
export function HeaderButton(props: Required<Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'onPress'>>) {
  const isLargeText = useIsLargeText();
  return useIsNarrowWindow() || isLargeText ? <IconButton {...props} /> : <Button {...props} />;
}
