// In a browser a sheet is a modal dialog and a gesture listens on its own element, so neither needs a host.
export { Fragment as GestureHost, Fragment as SheetHost } from 'react';
