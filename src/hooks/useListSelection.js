import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useIsWideLayout } from './useIsWideLayout';

/**
 * Selection for a list of `items` with ids. On a phone `openItem(id)` pushes `routeName` with `{ [paramName]: id }`.
 * On a wide layout it sets `selectedId`, which falls back to the first item.
 */
export function useListSelection({ items, routeName, paramName }) {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const [requestedId, setRequestedId] = useState(null);

  if (!isWideLayout) return { selectedId: null, openItem: (id) => navigation.navigate(routeName, { [paramName]: id }) };
  const selectedItem = items?.find((item) => item.id === requestedId) ?? items?.[0];
  const selectedId = selectedItem?.id ?? null;
  // Storing the fallback keeps the pane on that record when an edit reorders the list.
  if (selectedId !== null && requestedId === null) setRequestedId(selectedId);
  return { selectedId, openItem: setRequestedId };
}
