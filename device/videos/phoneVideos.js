import {WebFrame} from './WebFrame.jsx';

/** The phone's part of `services.videos`. The entry point adds `getVideoList`. */
export const phoneVideos = {imageSource: uri => ({uri}), WebFrame};
