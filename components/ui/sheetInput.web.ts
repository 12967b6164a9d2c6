export { TextInput as SheetInput } from 'react-native';
