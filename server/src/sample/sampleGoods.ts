import type { ProductInput } from "@local-courses/core/schemas/product";
import { bread, carrots, eggs, honey, pears, strawberries } from "./goodsPictures";

type Facts = "name" | "description" | "region" | "price" | "stock" | "pickupAllowed";

interface SampleGoods extends Pick<ProductInput, Facts> {
  /** The weekday of its weekly deadline, 0 for Sunday. */
  closesOn: number;
  picture(): string;
}

export const SAMPLE_GOODS: SampleGoods[] = [
  {
    name: "새벽 딸기 500g",
    description: "배송하는 날 새벽에 딴 딸기입니다. 씻지 말고 냉장 보관했다가 사흘 안에 드세요.",
    region: "한빛시 강변동",
    price: 12_500,
    stock: 40,
    pickupAllowed: true,
    closesOn: 4,
    picture: strawberries,
  },
  {
    name: "방사 유정란 20구",
    description: "풀밭에 놓아 기른 닭이 이번 주에 낳은 달걀입니다. 크기와 색이 조금씩 다릅니다.",
    region: "한빛시 솔고개",
    price: 11_000,
    stock: 60,
    pickupAllowed: true,
    closesOn: 5,
    picture: eggs,
  },
  {
    name: "아까시꽃 꿀 600g",
    description: "봄에 한 번만 뜬 맑은 꿀입니다. 돌이 지나지 않은 아기에게는 먹이지 마세요.",
    region: "한빛시 달맞이산",
    price: 25_000,
    stock: 15,
    pickupAllowed: true,
    closesOn: 0,
    picture: honey,
  },
  {
    name: "우리밀 시골빵",
    description: "우리밀, 물, 소금만으로 하룻밤 발효해 굽습니다. 밀 알레르기가 있으면 피하세요.",
    region: "한빛시 장터길",
    price: 7500,
    stock: 8,
    pickupAllowed: true,
    closesOn: 1,
    picture: bread,
  },
  {
    name: "흙당근 2kg",
    description: "흙이 묻은 채로 보내 오래갑니다. 종이에 싸서 서늘한 곳에 두세요.",
    region: "한빛시 들말",
    price: 6900,
    stock: 50,
    pickupAllowed: true,
    closesOn: 2,
    picture: carrots,
  },
  {
    name: "저장 배 7.5kg 한 상자",
    description: "가을에 거두어 저온 창고에서 익힌 배 10~12개입니다. 무거워서 배송만 합니다.",
    region: "한빛시 배나무골",
    price: 36_000,
    stock: 20,
    pickupAllowed: false,
    closesOn: 3,
    picture: pears,
  },
];
