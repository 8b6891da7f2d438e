import { createContext, use, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LastPressedContext } from './LastPressedContext';
import { useDevice } from './ServiceContext';

const DialogContext = createContext(null);

function createDialogApi({ ConfirmDialog, MenuDialog }, setDialogs) {
  let nextKey = 0;
  let openDialogs = [];

  function setOpenDialogs(dialogs) {
    openDialogs = dialogs;
    setDialogs(dialogs);
  }

  const isDialogOpen = (Component, { title, message }) =>
    openDialogs.some(
      (dialog) => dialog.Component === Component && dialog.props.title === title && dialog.props.message === message,
    );

  /** Renders `<Component {...props} onClose />`. Resolves to onClose's argument, or undefined if dismissed. */
  function showDialog(Component, props = {}) {
    // A double tap requests the same dialog twice.
    if (isDialogOpen(Component, props)) return Promise.resolve(undefined);
    Keyboard.dismiss();
    nextKey += 1;
    const key = nextKey;
    return new Promise((resolve) => {
      function closeDialog(result) {
        setOpenDialogs(openDialogs.filter((dialog) => dialog.key !== key));
        resolve(result);
      }
      setOpenDialogs([...openDialogs, { key, Component, props, closeDialog }]);
    });
  }

  return {
    showDialog,
    /** Takes `{ title, message, confirmLabel, cancelLabel, isDestructive }` and resolves to a boolean. */
    requestConfirmation: async (props) => (await showDialog(ConfirmDialog, props)) === true,
    showAlert: ({ title, message }) =>
      showDialog(ConfirmDialog, { title, message, confirmLabel: 'OK', cancelLabel: null }),
    /** Each of `items` is `{ label, description, icon, isDestructive, onSelect }`. Falsy items are skipped. */
    showMenu: async (props) => (await showDialog(MenuDialog, props))?.onSelect(),
  };
}

/** Returns the value of LastPressedContext. When the last dialog closes, the element that was pressed before it is focused. */
function useFocusReturn(hasDialog) {
  const { screenReader } = useDevice();
  const openerRef = useRef(null);

  useEffect(() => {
    if (!hasDialog && openerRef.current?.isConnected) screenReader.focusElement(openerRef.current);
  }, [screenReader, hasDialog]);

  return function setOpener(element) {
    openerRef.current = element;
  };
}

/**
 * `components` is the platform's `{ DialogOverlay, ConfirmDialog, MenuDialog }`. Dialogs are overlays rather than
 * native Modals, because iOS drops a share sheet or picker that is presented while a Modal closes.
 */
export function DialogProvider({ components, children }) {
  const { DialogOverlay } = components;
  const [dialogs, setDialogs] = useState([]);
  const [api] = useState(() => createDialogApi(components, setDialogs));
  const setOpener = useFocusReturn(dialogs.length > 0);

  return (
    <DialogContext value={api}>
      <View style={styles.content} aria-hidden={dialogs.length > 0} collapsable={false}>
        <LastPressedContext value={setOpener}>{children}</LastPressedContext>
      </View>
      {dialogs.map(({ key, Component, props, closeDialog }, index) => (
        <DialogOverlay key={key} isTopmost={index === dialogs.length - 1} onDismiss={closeDialog}>
          <Component {...props} onClose={closeDialog} />
        </DialogOverlay>
      ))}
    </DialogContext>
  );
}

export const useDialogs = () => use(DialogContext);

const styles = StyleSheet.create({ content: { flex: 1 } });
