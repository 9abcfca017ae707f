/** The browser preview: the app, with stand-ins for the parts that only a phone has. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/createRootComponent';

import { loadFonts } from './loadFonts';
import { createPreviewServices } from './services';

loadFonts();
registerRootComponent(createRootComponent(createPreviewServices()));
