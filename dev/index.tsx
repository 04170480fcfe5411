import './preview/disablePerformanceTracks';
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createApp } from '../src/components/app/createApp';
import { applyLaunchLink } from './preview/applyLaunchLink';
import { createPreviewDependencies } from './preview/createPreviewDependencies';

applyLaunchLink();
registerRootComponent(createApp(createPreviewDependencies(), require.context('../src/app', true, /\.tsx?$/)));
