import 'expo-router/entry';
// Android draws its widget with no screen open, so the handler is registered here and not by a route.
import '@/src/platform/widgets';
