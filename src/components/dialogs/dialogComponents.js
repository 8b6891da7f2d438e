import { ConfirmDialog } from './ConfirmDialog';
import { DialogOverlay } from './DialogOverlay';
import { MenuDialog } from './MenuDialog';

export const DIALOG_COMPONENTS = { ConfirmDialog, DialogOverlay, MenuDialog };
