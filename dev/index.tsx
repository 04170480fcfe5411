import './preview/disablePerformanceTracks';
import '@expo/metro-runtime';
import './preview/launchLink';
import './preview/coveredScreens.css';

import { registerRootComponent } from 'expo';

import { createApp } from '../src/components/app/createApp';
import { createPreviewDependencies } from './preview/createPreviewDependencies';

registerRootComponent(createApp(createPreviewDependencies(), require.context('../src/app', true, /\.tsx?$/)));
