import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

/** A header's labelled action. On a narrow phone it shows only its icon, so that it stays beside the title. */
export function HeaderButton(props: Required<Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'onPress'>>) {
  return useIsNarrowWindow() ? <IconButton {...props} /> : <Button {...props} />;
}
