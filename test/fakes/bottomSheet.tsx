import { Fragment, type PropsWithChildren, type ReactNode, useEffect, useId } from 'react';
import { create } from 'zustand';

// The library's mock renders a modal in place, where it is hidden together with the screen under it.
// This one renders it in the provider, as the real modal does.

const useModalContents = create<Record<string, ReactNode>>(() => ({}));

function ModalHost() {
  return Object.entries(useModalContents()).map(([id, content]) => <Fragment key={id}>{content}</Fragment>);
}

function BottomSheetModalProvider({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <ModalHost />
    </>
  );
}

function BottomSheetModal({ children }: PropsWithChildren) {
  const id = useId();
  useEffect(() => useModalContents.setState({ [id]: children }), [id, children]);
  useEffect(() => () => useModalContents.setState({ [id]: null }), [id]);
  return null;
}

module.exports = { ...jest.requireActual('@gorhom/bottom-sheet/mock'), BottomSheetModal, BottomSheetModalProvider };
