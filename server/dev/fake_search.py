from fastapi import FastAPI


def create_fake_search_app() -> FastAPI:
    return FastAPI()
