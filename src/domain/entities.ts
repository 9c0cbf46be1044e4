import type { components } from '../generated/api';

type Schemas = components['schemas'];

export type AiJob = Schemas['AiJob'];
export type AiJobRequest = Schemas['AiJobRequest'];
export type Background = Schemas['Background'];
export type BrushStroke = Schemas['BrushStroke'];
export type CanvasPiece = Schemas['CanvasPiece'];
export type CatalogEntry = Schemas['CatalogEntry'];
export type CatalogRequest = Schemas['CatalogRequest'];
export type City = Schemas['City'];
export type Collection = Schemas['Collection'];
export type Entitlement = Schemas['Entitlement'];
export type Item = Schemas['Item'];
export type ItemFields = Schemas['ItemFields'];
export type Outfit = Schemas['Outfit'];
export type PlanEntry = Schemas['PlanEntry'];
export type Profile = Schemas['Profile'];
export type Session = Schemas['Session'];
export type WearDay = Schemas['WearDay'];
export type WeatherDay = Schemas['WeatherDay'];

export type Category = Item['category'];
export type ColorName = Item['colorNames'][number];
export type GarmentType = NonNullable<Item['garmentType']>;
export type Occasion = Outfit['occasion'];
export type Season = Item['seasons'][number];

export type MediaSize = 'thumbnail' | 'canvas' | 'full';
