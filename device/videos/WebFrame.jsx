import {useEffect, useImperativeHandle, useRef} from 'react';
import {Networking, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';

// The library hands an address that is not on this list to another app, without asking `mayLoad`.
const EVERY_ORIGIN = ['*'];

const ignore = () => {};

/** The video player's web view. `ref.current.run(script)` runs a script in its page. */
export function WebFrame({
  ref,
  source,
  script,
  label,
  mayLoad,
  onAddress,
  onLoad,
  onMessage,
  onFailure,
}) {
  const view = useRef(null);
  useImperativeHandle(
    ref,
    () => ({
      run: code => view.current?.injectJavaScript(code),
    }),
    [],
  );
  // On Android, `incognito` clears cookies only when the next web view opens.
  useEffect(() => () => Networking.clearCookies(ignore), []);

  return (
    <WebView
      ref={view}
      source={source}
      injectedJavaScript={script}
      accessibilityLabel={label}
      style={styles.view}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      allowsPictureInPictureMediaPlayback={false}
      mediaPlaybackRequiresUserAction={false}
      incognito
      thirdPartyCookiesEnabled={false}
      domStorageEnabled={false}
      allowFileAccess={false}
      mixedContentMode="never"
      mediaCapturePermissionGrantType="deny"
      allowsLinkPreview={false}
      originWhitelist={EVERY_ORIGIN}
      // Android does not say which frame asks, so the strictest rule holds.
      onShouldStartLoadWithRequest={({url, isTopFrame = true}) =>
        mayLoad({url, isTopFrame})
      }
      // With no handler, iOS loads a pop-up over the video, and Android in an unseen web view.
      onOpenWindow={ignore}
      onNavigationStateChange={({url}) => onAddress(url)}
      onLoad={() => onLoad()}
      onMessage={({nativeEvent}) => onMessage(nativeEvent.data)}
      onError={() => onFailure()}
      onHttpError={() => onFailure()}
      onRenderProcessGone={() => onFailure()}
      onContentProcessDidTerminate={() => onFailure()}
    />
  );
}

const styles = StyleSheet.create({view: {backgroundColor: 'black'}});
