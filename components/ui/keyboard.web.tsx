// A browser makes room for its keyboard itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardScroll, View as KeyboardFooter, View as KeyboardRoom } from 'react-native';
