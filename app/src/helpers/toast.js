import Toast from 'react-native-toast-message';

export const toastSuccess = (text) => Toast.show({ type: 'success', text1: text });

export const toastInfo = (text) => Toast.show({ type: 'info', text1: text });

export const toastError = (problem) =>
  Toast.show({ type: 'error', text1: problem.message ?? problem, visibilityTime: 7000 });
