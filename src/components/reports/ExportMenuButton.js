import { useDialogs } from '../../context/DialogContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../ui/Button';

/** Opens a menu of exports, as showMenu takes `items`, and shows progress while the selected one runs. */
export function ExportMenuButton({ menuTitle, items, ...buttonProps }) {
  const { showMenu } = useDialogs();
  const [runExport, isExporting] = useAsyncAction((item) => item.onSelect());
  const openMenu = () =>
    showMenu({ title: menuTitle, items: items.map((item) => ({ ...item, onSelect: () => runExport(item) })) });
  return <Button variant="secondary" isBusy={isExporting} disabled={isExporting} onPress={openMenu} {...buttonProps} />;
}
