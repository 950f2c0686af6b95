import { useColorScheme } from 'react-native';

const lightColors = {
  skyTop: '#FFD9DC',
  skyBottom: '#FFF6EC',
  sun: '#FFFDF7',
  cloud: '#FFFFFF',
  star: 'none',
  distantBuilding: '#F9D5D8',
  building: '#F0AAB7',
  landmark: '#DB7890',
  roof: '#B84A68',
  window: '#FFF6EC',
  phoneFrame: '#26151B',
};

const darkColors: typeof lightColors = {
  skyTop: '#17132B',
  skyBottom: '#5A1E35',
  sun: '#F6E3D0',
  cloud: '#3A2745',
  star: '#F6E3D0',
  distantBuilding: '#3F1A30',
  building: '#2A1222',
  landmark: '#94506D',
  roof: '#6B3050',
  window: '#FFC977',
  phoneFrame: '#C9C4D2',
};

/** A day scene in light mode and a night scene in dark mode. */
export function useSceneColors(): typeof lightColors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
