import {PreviewFrame} from './PreviewFrame.jsx';
import {localAddress} from './sampleHost.js';
import {getVideoList} from './sampleList.js';

export const previewVideos = {
  getVideoList,
  imageSource: address => ({uri: localAddress(address)}),
  WebFrame: PreviewFrame,
};
