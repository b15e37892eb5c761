// What the benchmark compares Berea with: the same libraries and fonts, showing the same words as
// plain text, with a plain sheet and a plain text box.
import BottomSheet, {BottomSheetView} from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Slider from '@react-native-community/slider';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {configureStore} from '@reduxjs/toolkit';
import {I18n} from 'i18n-js';
import {useState} from 'react';
import {createRoot} from 'react-dom/client';
import {Pressable, ScrollView, StyleSheet, Text, TextInput} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {loadBundled} from '../loadBundled.js';

// Loaded as the app loads them, though nothing here draws with them.
window.libraries = [AsyncStorage, Slider, MaterialDesignIcons, I18n];

const {days, verses} = await loadBundled('/baseline.json');
const Stack = createStackNavigator();

const styles = StyleSheet.create({
  fill: {flex: 1},
  text: {
    fontFamily: 'Literata-Regular',
    fontSize: 17,
    lineHeight: 27,
    marginHorizontal: 20,
    marginVertical: 7,
  },
});

const Button = ({name, onPress}) => (
  <Pressable testID={name} onPress={onPress}>
    <Text style={styles.text}>{name}</Text>
  </Pressable>
);

const Paragraphs = ({texts, testID}) =>
  texts.map((text, index) => (
    <Text key={index} testID={testID} style={styles.text}>
      {text}
    </Text>
  ));

function Box() {
  const [text, setText] = useState('');
  return (
    <TextInput
      multiline
      value={text}
      onChangeText={setText}
      style={styles.text}
    />
  );
}

function Sheet() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button name="open" onPress={() => setOpen(true)} />
      {isOpen && (
        <BottomSheet>
          <BottomSheetView>
            <Button name="close" onPress={() => setOpen(false)} />
            <Paragraphs texts={verses} testID="verse" />
          </BottomSheetView>
        </BottomSheet>
      )}
    </>
  );
}

function Reading() {
  const [day, setDay] = useState(Number(location.hash.slice(1)));
  return (
    <>
      <Button name="previous" onPress={() => setDay(day - 1)} />
      <Button name="next" onPress={() => setDay(day + 1)} />
      <ScrollView>
        <Paragraphs texts={days[day]} testID="block" />
        <Box />
      </ScrollView>
      <Sheet />
    </>
  );
}

createRoot(document.getElementById('app')).render(
  <Provider store={configureStore({reducer: () => ({})})}>
    <GestureHandlerRootView style={styles.fill}>
      <NavigationContainer>
        <Stack.Navigator
          screenOptions={{headerShown: false, cardStyle: styles.fill}}>
          <Stack.Screen name="reading" component={Reading} />
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>
  </Provider>,
);
