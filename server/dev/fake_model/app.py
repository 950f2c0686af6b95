from fastapi import FastAPI


def create_fake_model_app() -> FastAPI:
    return FastAPI()
