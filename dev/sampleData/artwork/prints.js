// Full-bleed artwork for the sample prints.
import {
  BACKGROUND_PATH,
  buildCircles,
  buildEllipse,
  buildStars,
  mirrorShapes,
  transformShapes,
} from './shapes'

export const MOTH_GARDEN = [
  { path: BACKGROUND_PATH, fill: '#211A4A' },
  { path: buildEllipse(50, 46, 41), fill: '#2F2566' },
  { path: buildEllipse(50, 46, 32), fill: '#43358A' },
  { path: buildEllipse(50, 13, 6), fill: '#FBD774' },
  { path: buildEllipse(53, 11, 5), fill: '#2F2566' },
  ...mirrorShapes([
    {
      path: buildStars([
        [12, 12, 4],
        [29, 16, 2.2],
        [7, 52, 2.5],
        [33, 91, 2],
      ]),
      fill: '#FBD774',
    },
    { path: 'M16 100Q8 84 12 66M24 100Q24 90 21 82', stroke: '#4FA58B' },
    {
      path: 'M13 92Q1 90 1 80Q11 82 13 92M11 81Q20 79 20 70Q11 72 11 81M24 96Q31 96 32 88Q25 89 24 96',
      fill: '#3C8C78',
    },
    {
      path: buildCircles([
        [12, 61, 2.8],
        [8.5, 64, 2.8],
        [15.5, 64, 2.8],
        [10, 68, 2.8],
        [14, 68, 2.8],
        [21, 82, 2.6],
      ]),
      fill: '#F59AB8',
    },
    { path: buildEllipse(12, 65, 1.8), fill: '#FBD774' },
    {
      path: 'M49 48C36 46 24 54 27 64C29 71 37 71 38 77C39 82 35 86 37 88C45 88 48 70 49 48Z',
      fill: '#9ADFC0',
      stroke: '#F7EBC8',
      lineWidth: 0.9,
    },
    {
      path: 'M49 39C38 28 20 23 9 28C9 40 20 54 31 54C39 54 45 51 49 48Z',
      fill: '#C5F2D5',
      stroke: '#F7EBC8',
      lineWidth: 0.9,
    },
    {
      path: 'M48 43Q32 33 15 33M48 45Q34 46 22 47M47 52Q42 64 41 78',
      stroke: '#7CC7A8',
      lineWidth: 0.7,
    },
    { path: 'M49 39C38 28 20 23 9 28', stroke: '#E07BA5', lineWidth: 2.2 },
    {
      path: buildCircles([
        [29, 40, 4.4],
        [36, 61, 3.4],
      ]),
      fill: '#FBD774',
      stroke: '#B4557F',
      lineWidth: 1,
    },
    {
      path: buildCircles([
        [29, 40, 1.8],
        [36, 61, 1.3],
      ]),
      fill: '#43358A',
    },
    { path: 'M49 34Q40 31 39 22Q48 24 49 34', fill: '#FBD774' },
  ]),
  { path: buildEllipse(50, 50, 3.6, 13), fill: '#FFF7E3' },
  {
    path: buildCircles([
      [50, 36, 3.4],
      [50, 41, 4.8],
    ]),
    fill: '#FFFFFF',
  },
  { path: 'M47.5 50H52.5M47.5 54H52.5M48.3 58H51.7', stroke: '#E6C48F', lineWidth: 0.8 },
]

function buildKoi(bodyColor, patchColor) {
  return [
    { path: 'M27 40Q16 38 13 47Q21 49 27 45M38 44Q46 46 45 55Q38 53 35 48', fill: '#FFE3CF' },
    { path: 'M35 71Q33 82 41 89Q42 82 43 78Q48 79 54 77Q46 70 35 71', fill: '#FFE3CF' },
    {
      path: 'M41 24C28 24 22 38 23 51C24 62 30 71 39 75C34 66 34 56 39 47C45 37 49 26 41 24Z',
      fill: bodyColor,
    },
    {
      path: 'M36 30Q43 29 42 35Q38 41 32 38Q30 33 36 30M24 45Q30 42 36 47Q35 56 29 57Q23 55 24 45M28 63Q32 60 35 64L36 71Q30 68 28 63',
      fill: patchColor,
    },
    {
      path: buildCircles([
        [35, 27.5, 1],
        [43.3, 30, 1],
      ]),
      fill: '#14283C',
    },
  ]
}

export const KOI_POND = [
  { path: BACKGROUND_PATH, fill: '#0F5273' },
  { path: buildEllipse(50, 50, 46), fill: '#14668A' },
  { path: buildEllipse(50, 50, 33), fill: '#1B7CA0' },
  {
    path: buildCircles([
      [50, 50, 4],
      [50, 50, 9],
      [50, 50, 40],
    ]),
    stroke: '#5DB4CF',
    lineWidth: 0.6,
  },
  ...transformShapes(
    'translate(50px,50px) rotate(35deg) translate(-52px,-54px)',
    buildKoi('#FFF8EE', '#EE5A36'),
  ),
  ...transformShapes(
    'translate(50px,50px) rotate(215deg) translate(-52px,-54px)',
    buildKoi('#FBA63C', '#FFF8EE'),
  ),
  {
    path: 'M11 12L25 14A14 14 0 1 1 23 5ZM89 88L74 90A15 15 0 1 0 75 82Z',
    fill: '#5DB87A',
    stroke: '#3D935F',
  },
  {
    path: buildCircles([
      [90, 9, 6],
      [8, 90, 5],
    ]),
    fill: '#7FCB8C',
  },
  {
    path: buildCircles([
      [88, 82, 4],
      [83, 86, 4],
      [93, 86, 4],
      [85, 91, 4],
      [91, 91, 4],
    ]),
    fill: '#FBC0D4',
    stroke: '#EE8FB0',
    lineWidth: 0.6,
  },
  { path: buildEllipse(88, 87, 2.6), fill: '#FBD774' },
]
