// Background tasks are defined before any screen: the system may start the app
// only to run one.
import '@/services/tracking/backgroundTask';
import '@/services/push/backgroundTask';
import 'expo-router/entry';
