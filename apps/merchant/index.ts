// First, since the router keeps the address that it finds on loading, a sign-in link's token too.
import './src/device/host';
import 'expo-router/entry';
